import { RETURN_STATUSES, type ReturnStatus } from '@retail-merchant/core/returns';
import { useIsFocused } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useCan, useCommand, useList } from '@/data';
import { KeyboardScanner } from '@/device/KeyboardScanner';
import { Button, Chip, Empty, FilterBar, ListDetail, PagedList, Screen, Tabs, toastFailure, useOpenRow } from '@/ui';
import { ScanPanel } from '../scanning';
import { ReturnRow, STATUS_PILLS } from './parts';
import { ReturnScreen } from './ReturnScreen';
import { Trends } from './Trends';

const VIEWS = [
  { value: 'list', label: 'Returns' },
  { value: 'trends', label: 'Trends' },
] as const;

export function ReturnsScreen() {
  const [view, setView] = useState<'list' | 'trends'>('list');
  const [status, setStatus] = useState<ReturnStatus | 'open'>('open');
  const [isScanning, setScanning] = useState(false);
  const returns = useList('returns.list', { status });
  const scan = useCommand('returns.scan');
  const { open, openId } = useOpenRow((id) => `/return/${id}`);
  const mayScan = useCan()('returns');
  const isFocused = useIsFocused();

  const scanned = (qrToken: string) =>
    void scan.run({ qrToken }).then(({ id }) => {
      setScanning(false);
      open(id);
    }, toastFailure);

  const footer = mayScan && view === 'list' && (
    <Button
      icon={ScanQrCode}
      kind={isScanning ? 'secondary' : 'primary'}
      label={isScanning ? 'Stop scanning' : 'Scan'}
      onPress={() => setScanning(!isScanning)}
    />
  );
  return (
    <ListDetail
      detail={openId && <ReturnScreen key={openId} id={openId} />}
      placeholder={<Empty icon={Undo2} title="Pick a return" />}
    >
      <Screen
        title="Returns"
        back="/"
        band={mayScan && <Tabs label="Returns" choices={VIEWS} value={view} onChange={setView} />}
        footer={footer}
      >
        {mayScan && isFocused && <KeyboardScanner onScan={scanned} />}
        {view === 'trends' ? (
          <Trends />
        ) : (
          <>
            {isScanning && <ScanPanel onScan={scanned} />}
            <FilterBar>
              {(['open', ...RETURN_STATUSES] as const).map((each) => (
                <Chip
                  key={each}
                  label={each === 'open' ? 'Open' : STATUS_PILLS[each].label}
                  on={each === status}
                  onPress={() => setStatus(each)}
                />
              ))}
            </FilterBar>
            <PagedList
              key={status}
              from={returns}
              keyOf={(each) => each.id}
              empty={
                <Empty
                  icon={Undo2}
                  title={`No ${status} returns`}
                  hint="For a customer at the counter, open their order and tap Return items."
                />
              }
              row={(each) => (
                <ReturnRow
                  title={`#${each.orderNumber} · ${each.customerName ?? 'Walk-in'}`}
                  of={each}
                  selected={each.id === openId}
                  onPress={() => open(each.id)}
                />
              )}
            />
          </>
        )}
      </Screen>
    </ListDetail>
  );
}
