import {useConfirm} from 'components/Confirm';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Layout';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import {useWriteWithToast} from 'parts/WriteButton/useWriteWithToast';
import type {ReactNode} from 'react';
import {buildInfo} from 'services/buildInfo';

/** On their own card, a player can report it. */
export function CardComment({
  comment,
  own,
}: {
  comment: string;
  own: boolean;
}): ReactNode {
  const t = useT();
  const confirm = useConfirm();
  const report = useWriteWithToast('reportComment', t('community.report.sent'));
  async function askAndReport(): Promise<void> {
    const agreed = await confirm({
      title: t('community.report.commentTitle'),
      text: t('community.report.commentText', {comment}),
      confirmLabel: t('community.menu.report'),
    });
    if (agreed) {
      await report.run({comment, appVersion: buildInfo.appVersion});
    }
  }
  return (
    <Row>
      <Stack grow>
        <Hint>{t('players.comment', {comment})}</Hint>
      </Stack>
      {own && (
        <IconButton
          icon="flag"
          tone="muted"
          label={t('community.report.comment', {comment})}
          disabled={report.disabled}
          onPress={askAndReport}
        />
      )}
    </Row>
  );
}
