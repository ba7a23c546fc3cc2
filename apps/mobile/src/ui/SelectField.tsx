import { foldLoosely, searchWords } from '@retail-merchant/core/text';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import type { Choice } from './Choices';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { List } from './List';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Empty } from './states';
import { Text } from './Text';
import { FieldFrame, SearchField, useInputStyles } from './TextField';
import { Touch } from './Touch';

const SEARCHABLE_FROM = 9;

export interface SelectFieldProps {
  label: string;
  choices: readonly (Choice<string> & { detail?: string })[];
  value: string | undefined;
  onChange(value: string): void;
  hint?: string;
  error?: string | undefined;
}

/** One of many, picked from a list that can be searched. */
export function SelectField({ label, choices, value, onChange, hint, error }: SelectFieldProps) {
  const styles = useInputStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value)?.label ?? value;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touch
        aria-label={`${label}: ${chosen || 'Choose'}`}
        onPress={() => setOpen(true)}
        style={[styles.box, !!error && styles.invalid]}
      >
        <Row grow pad={3} gap={2} justify="space-between">
          <Text ink={chosen ? 'text' : 'muted'}>{chosen || 'Choose'}</Text>
          <Icon of={ChevronDown} />
        </Row>
      </Touch>
      {isOpen && (
        <SelectSheet label={label} choices={choices} value={value} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </FieldFrame>
  );
}

export function SelectSheet({ label, choices, value, onChange, onClose }: SelectFieldProps & { onClose(): void }) {
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const matching = choices.filter((choice) => {
    const text = foldLoosely(`${choice.label} ${choice.detail ?? ''}`);
    return words.every((word) => text.includes(word));
  });
  return (
    <Sheet tall title={label} onClose={onClose}>
      {choices.length >= SEARCHABLE_FROM && (
        <Column pad={4}>
          <SearchField label="Search" value={search} onChangeText={setSearch} />
        </Column>
      )}
      <List
        items={matching}
        keyOf={(choice) => choice.value}
        empty={<Empty icon={Search} title="Nothing matches" />}
        row={(choice) => (
          <ListRow
            title={choice.label}
            subtitle={choice.detail}
            selected={choice.value === value}
            trailing={choice.value === value && <Icon of={Check} ink="accent" />}
            onPress={() => {
              onChange(choice.value);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
