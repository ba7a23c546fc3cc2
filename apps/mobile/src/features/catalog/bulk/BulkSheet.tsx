import { countOf } from '@retail-merchant/core/text';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Folder from 'lucide-react-native/icons/folder';
import Percent from 'lucide-react-native/icons/percent';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useFormat, useStore } from '@/data';
import { ListRow, Progress, Section, Sheet } from '@/ui';
import { CategoryForm, DeleteForm, PriceForm, RestoreForm, TaxRateForm, ThresholdForm } from './forms';
import { useBulkChange } from './useBulkChange';
import type { Selection } from './useSelection';

const JOBS = {
  price: { title: 'Change prices', icon: Banknote, Form: PriceForm },
  category: { title: 'Set category', icon: Folder, Form: CategoryForm },
  taxRate: { title: 'Set tax rate', icon: Percent, Form: TaxRateForm },
  threshold: { title: 'Set low-stock level', icon: BellRing, Form: ThresholdForm },
  delete: { title: 'Delete', icon: Trash, Form: DeleteForm },
  restore: { title: 'Restore', icon: ArchiveRestore, Form: RestoreForm },
};
type Job = keyof typeof JOBS;

export function BulkSheet({
  selection,
  areDeleted,
  onClose,
}: {
  selection: Selection;
  areDeleted: boolean;
  onClose(): void;
}) {
  const { tax } = useStore();
  const { count } = useFormat();
  const [job, setJob] = useState<Job>();
  const { apply, progress } = useBulkChange(selection, onClose);
  const products = countOf(progress?.of ?? selection.ids?.size ?? 0, 'product');
  const hidden = [areDeleted ? 'delete' : 'restore', tax.rates.length === 0 && 'taxRate'];
  const Form = job && JOBS[job].Form;
  return (
    <Sheet title={job ? JOBS[job].title : products} onClose={() => progress ?? onClose()}>
      {!!progress?.done && <Progress label={`${count(progress.done)} of ${products} done`} {...progress} />}
      {Form ? (
        <Form products={products} apply={apply} />
      ) : (
        <Section rows>
          {(Object.keys(JOBS) as Job[])
            .filter((name) => !hidden.includes(name))
            .map((name) => (
              <ListRow key={name} title={JOBS[name].title} icon={JOBS[name].icon} onPress={() => setJob(name)} />
            ))}
        </Section>
      )}
    </Sheet>
  );
}
