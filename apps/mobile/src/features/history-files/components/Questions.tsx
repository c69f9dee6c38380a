import type { Answers, OdometerQuestion, Question } from '@companion/client/history-import';
import { formatCount } from '@companion/domain';
import { Button, Card, ChoiceChips, ListRow, SectionHeading } from '@companion/ui';
import type { ReactNode } from 'react';
import type { OpenLine } from './LineSheet';
import { ShortList } from './ShortList';

const MOST_OPTIONS = 100;

interface Props<Asked> {
  questions: Asked[];
  answers: Answers;
  onAnswer: (answer: Answers) => void;
  onOpen: (line: OpenLine) => void;
}

function describeAnswer(odometer: number | null | undefined): string {
  if (odometer === undefined) return 'Add';
  return odometer === null ? 'Left out' : formatCount(odometer);
}

function MissingOdometers({
  questions,
  answers: { odometers = {} },
  onAnswer,
  onOpen,
}: Props<OdometerQuestion>): ReactNode {
  const waiting = questions.filter(({ line }) => odometers[line] === undefined);
  return (
    <>
      <SectionHeading title="Missing odometer" detail="Add the reading, or leave the row out." />
      <ShortList items={questions}>
        {({ line, about }) => (
          <ListRow
            key={line}
            title={`Line ${line}`}
            detail={about}
            value={describeAnswer(odometers[line])}
            onPress={() => onOpen({ line, odometer: odometers[line] })}
          />
        )}
      </ShortList>
      {waiting.length > 1 && (
        <Button
          variant="secondary"
          label={`Leave out all ${formatCount(waiting.length)}`}
          onPress={() => onAnswer({ odometers: Object.fromEntries(waiting.map(({ line }) => [line, null])) })}
        />
      )}
    </>
  );
}

export function Questions(props: Props<Question>): ReactNode {
  const choices = props.questions.filter((question) => question.kind !== 'odometer');
  const missing = props.questions.filter((question) => question.kind === 'odometer');
  return (
    <>
      {choices.length > 0 && (
        <Card className="gap-4">
          {choices.map(({ kind, message, options }) => (
            <ChoiceChips
              key={kind}
              label={message}
              options={options.slice(0, MOST_OPTIONS)}
              value={props.answers[kind]}
              onChange={(value) => props.onAnswer({ [kind]: value })}
            />
          ))}
        </Card>
      )}
      {missing.length > 0 && <MissingOdometers {...props} questions={missing} />}
    </>
  );
}
