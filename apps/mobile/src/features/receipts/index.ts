export { ReceiptSheet, RefundReceiptButton } from './ReceiptSheet';
export { packingSlip } from './packing-slip';
export { print } from './printout';
