export { ScanPanel } from './ScanPanel';
export { useScannerAwareField } from './useScannerAwareField';
