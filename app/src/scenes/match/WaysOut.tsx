import type {MatchDetail} from '@steka/core';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useOtherTime} from 'parts/OtherTime';
import {useCancel} from 'parts/SeatActions';
import type {ReactNode} from 'react';

interface Props {
  match: MatchDetail;
  visible: boolean;
  onClose: () => void;
}

/** What follows "Can't make it": first another time, and only then Cancel. */
export function WaysOut({match, visible, onClose}: Props): ReactNode {
  const t = useT();
  const {offer, sheet} = useOtherTime(match);
  const cancel = useCancel(match);
  const closing = (next: () => void) => () => {
    onClose();
    next();
  };
  return (
    <>
      <Sheet
        visible={visible}
        title={t('times.cantMake.title')}
        onClose={onClose}
        footer={
          <>
            {offer && (
              <Button
                variant="primary"
                icon="clock"
                label={t('times.cantMake.propose')}
                onPress={closing(offer.onPress)}
              />
            )}
            <Button {...cancel} onPress={closing(cancel.onPress)} />
          </>
        }>
        <Text tone="muted">{t('times.cantMake.text')}</Text>
      </Sheet>
      {sheet}
    </>
  );
}
