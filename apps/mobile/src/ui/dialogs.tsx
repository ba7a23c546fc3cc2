import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { Button, type ButtonKind } from './Button';
import { Sheet, SheetInPlace } from './Sheet';
import { Text } from './Text';

interface Question<Answer> {
  title: string;
  message?: string;
  /** Anything more to show under the message. */
  detail?: ReactNode;
  answers: { label: string; value: Answer; kind?: ButtonKind }[];
}

interface Asked extends Question<unknown> {
  settle(answer: unknown): void;
}

const useAsked = create<Asked[]>(() => []);

/** Resolves to the chosen answer, or to undefined if the question is closed. `Alert.alert` does nothing on the web. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const asked: Asked = {
      ...question,
      settle(answer) {
        useAsked.setState((all) => all.filter((other) => other !== asked), true);
        resolve(answer as Answer | undefined);
      },
    };
    useAsked.setState((all) => [...all, asked], true);
  });
}

interface Confirmation extends Omit<Question<boolean>, 'answers'> {
  yes: string;
  no?: string;
  danger?: boolean;
}

export async function confirm({ yes, no = 'Cancel', danger, ...question }: Confirmation): Promise<boolean> {
  const answers: Question<boolean>['answers'] = [
    { label: yes, value: true, kind: danger ? 'danger' : 'primary' },
    { label: no, value: false },
  ];
  return (await ask({ ...question, answers })) === true;
}

const QuestionSheet = Platform.OS === 'ios' ? SheetInPlace : Sheet;

export function DialogHost() {
  const asked = useAsked((all) => all[0]);
  if (!asked) return null;
  const buttons = asked.answers.map(({ label, value, kind = 'secondary' }, at) => (
    <Button key={at} label={label} kind={kind} onPress={() => asked.settle(value)} />
  ));
  return (
    <QuestionSheet title={asked.title} onClose={() => asked.settle(undefined)} footer={buttons}>
      {asked.message !== undefined && <Text ink="muted">{asked.message}</Text>}
      {asked.detail}
    </QuestionSheet>
  );
}
