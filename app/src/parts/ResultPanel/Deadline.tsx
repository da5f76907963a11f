import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import type {ReactNode} from 'react';

export function Deadline({text}: {text: string}): ReactNode {
  return (
    <Row>
      <Icon name="hourglass" size={15} tone="gold" />
      <Text variant="small" tone="gold">
        {text}
      </Text>
    </Row>
  );
}
