import {type SeenPost, aboutSteka, languageNames} from '@steka/core';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import {useMe} from 'data/account';
import {useAppSelector} from 'data/hooks';
import {useSettings} from 'data/settings';
import {useState, type ReactNode} from 'react';
import {makeStyles} from 'theme';
import {useEarlyTap} from './useEarlyTap';

interface Props {
  /** The scene's main step. A guest may have tapped it already, on the page that the server wrote. */
  onStep?: (seen?: SeenPost) => void;
}

/** Heads a scene that a link opens. Someone who came that way has not seen Welcome. */
export function Newcomer({onStep}: Props): ReactNode {
  const styles = useStyles();
  const guest = !useMe();
  const {locale, setLocale} = useSettings();
  const other = locale === 'el' ? 'en' : 'el';
  // Kept from the first look, since choosing a language ends the first run.
  const [firstRun] = useState(
    useAppSelector(state => state.settings.locale === null),
  );
  useEarlyTap(onStep);

  return (
    firstRun &&
    guest && (
      <Card>
        <Row wrap>
          <Text variant="small" style={styles.about}>
            {aboutSteka[locale]}
          </Text>
          <Button
            online={false}
            label={languageNames[other]}
            onPress={() => setLocale(other)}
          />
        </Row>
      </Card>
    )
  );
}

const useStyles = makeStyles(() => ({about: {flexGrow: 1, flexBasis: 170}}));
