import { Stepper } from '@/ui';
import { useScannerAwareField } from './useScannerAwareField';

interface QuantityStepperProps {
  of: string;
  qty: number;
  most: number;
  onChange(qty: number): void;
  onScan(code: string): void;
}

/** A quantity from 0 up, to step or type. A scan that lands in it is passed on, and leaves it as it was. */
export function QuantityStepper({ of, qty, most, onChange, onScan }: QuantityStepperProps) {
  const set = (wanted: number) => onChange(Math.max(0, Math.min(wanted, most)));
  const field = useScannerAwareField({
    onScan,
    onTyped(text) {
      if (!/^\d+$/.test(text)) return;
      set(Number(text));
      field.forgetDraft();
    },
  });
  return <Stepper of={of} value={field.draft ?? String(qty)} onStep={(step) => set(qty + step)} {...field.props} />;
}
