import { Fragment } from 'react';
import { Strong } from './Strong';
import { Text } from './Text';

interface Props {
  /** Phrases that lead with a number, such as "14 orders". An `alarm` is shown in red. */
  phrases: (string | { alarm: string } | false | undefined)[];
}

/** The line under a list's title: "14 orders · 1 overdue", with the numbers in heavy type. */
export function Counts({ phrases }: Props) {
  return (
    <Text variant="meta" color="secondary">
      {phrases
        .filter(phrase => !!phrase)
        .map((phrase, index) => (
          <Fragment key={index}>
            {index > 0 && ' · '}
            {typeof phrase === 'object' && <Strong color="danger">{phrase.alarm}</Strong>}
            {typeof phrase === 'string' &&
              phrase
                .split(/^([\d,+]+)/)
                .map((part, at) => (at === 1 ? <Strong key={at}>{part}</Strong> : part))}
          </Fragment>
        ))}
    </Text>
  );
}
