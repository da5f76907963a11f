import {dataCredits, osmCopyrightUrl} from '@steka/core';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import {useLocale} from 'i18n';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {openWebLink} from 'services/webLinks';

/** OpenStreetMap's credit, which leads to its licence. */
export function OsmCredit(): ReactNode {
  return (
    <Tappable role="link" onPress={() => openWebLink(osmCopyrightUrl)}>
      <Text variant="caption" tone="muted" style={styles.link}>
        {dataCredits[useLocale()].osm}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
