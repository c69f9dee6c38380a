import type { ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import type { Glyph } from '../content/Icon.tsx';
import { Text } from '../content/Text.tsx';
import { Button, type ButtonKind } from '../controls/Button.tsx';
import { SheetFrame } from './SheetFrame.tsx';
import { LEAVING_MS } from './use-presence.ts';

type Wording = { title: string; text?: string; cancelLabel?: string };
type Answer<Value> = { value: Value; label: string; detail?: string; icon?: Glyph; variant?: ButtonKind };
type Question<Value> = Wording & { options: readonly Answer<Value>[] };
type OpenQuestion = Question<unknown> & { settle: (index: number | null) => void };

const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

function answer(index: number | null): void {
  useQuestion.getState().question?.settle(index);
  useQuestion.setState({ question: null });
}

export function dismissQuestion(): void {
  answer(null);
}

/** Resolves to the chosen value, or null if dismissed. The sheet has gone by then, so a picker can open at once. */
export function askToChoose<const Value>(question: Question<Value>): Promise<Value | null> {
  dismissQuestion();
  return new Promise((resolve) => {
    const settle = (index: number | null): void => {
      const chosen = index === null ? undefined : question.options[index];
      setTimeout(() => resolve(chosen ? chosen.value : null), LEAVING_MS);
    };
    useQuestion.setState({ question: { ...question, settle } });
  });
}

type Confirmation = Wording & { confirmLabel: string; destructive?: boolean };

/** True only if the owner presses the confirming button. */
export async function askToConfirm({ confirmLabel, destructive, ...wording }: Confirmation): Promise<boolean> {
  const yes: Answer<true> = { value: true, label: confirmLabel, variant: destructive ? 'danger' : 'primary' };
  return (await askToChoose({ ...wording, options: [yes] })) ?? false;
}

export function QuestionSheet(): ReactNode {
  const question = useQuestion((state) => state.question);
  return (
    <SheetFrame hideClose open={question !== null} title={question?.title ?? ''} onClose={dismissQuestion}>
      {question?.text ? (
        <Text tone="secondary" className="-mt-2 pb-1">
          {question.text}
        </Text>
      ) : null}
      <View className="gap-2">
        {question?.options.map(({ label, detail, icon, variant = 'secondary' }, index) => (
          <Button key={index} size="large" {...{ label, detail, icon, variant }} onPress={() => answer(index)} />
        ))}
        <Button
          size="large"
          variant="quiet"
          tone="neutral"
          label={question?.cancelLabel ?? 'Cancel'}
          onPress={dismissQuestion}
        />
      </View>
    </SheetFrame>
  );
}
