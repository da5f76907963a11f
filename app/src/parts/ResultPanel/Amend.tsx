import {Button, ButtonRow} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {WriteButton} from 'parts/WriteButton';
import type {ReactNode} from 'react';

const ways = {
  pending: ['results.pending.correct', 'ReportResult', 'withdrawResult'],
  dispute: ['results.dispute.change', 'DisputeResult', 'withdrawDispute'],
} as const;

interface Props {
  id: string;
  what: keyof typeof ways;
  /** A logged game goes with its result. */
  logged?: boolean;
}

/** A player changes or withdraws their own result or dispute. */
export function Amend({id, what, logged}: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const [label, form, withdraw] = ways[what];
  return (
    <ButtonRow>
      <Button
        label={t(label)}
        onPress={() => navigation.navigate(form, {id})}
      />
      <WriteButton
        write={withdraw}
        input={{id}}
        variant="danger"
        label={t('results.pending.withdraw')}
        question={{
          title: t(`results.${what}.withdrawTitle`),
          text: t(
            logged
              ? 'results.pending.withdrawLogText'
              : `results.${what}.withdrawText`,
          ),
          confirmLabel: t('results.pending.withdraw'),
        }}
      />
    </ButtonRow>
  );
}
