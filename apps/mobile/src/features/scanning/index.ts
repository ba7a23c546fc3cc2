export { QuantityStepper } from './QuantityStepper';
export { ScanPanel } from './ScanPanel';
export { useScannerAwareField } from './useScannerAwareField';
