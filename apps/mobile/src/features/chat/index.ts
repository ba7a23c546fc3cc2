export { ChatButton, MessageCustomerButton } from './buttons';
export { OrderUpdates } from './OrderUpdates';
