import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, DetailHeader, type IconName, Row, RowGroup, ScrollScreen, Text } from '@/components';
import { Brand } from '@/modules/auth/components/Brand';
import { SupportRow } from '@/modules/auth/components/SupportRow';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { useGetConfigQuery } from '@/store/account/api';
import { SPACING } from '@/theme';

interface Link {
  icon: IconName;
  label: string;
  description?: string;
  url: string;
}

const LEGAL_LINKS: Link[] = [
  { icon: 'document-text', label: 'Terms of use', url: '/terms' },
  { icon: 'lock-closed', label: 'Privacy policy', url: '/privacy' },
  { icon: 'heart', label: 'Community standards', url: '/community' },
];

const DATA_LINKS: Link[] = [
  {
    icon: 'download',
    label: 'Download place data',
    description: 'Open Database License',
    url: '/places.csv',
  },
  { icon: 'map', label: 'OpenStreetMap copyright', url: 'https://www.openstreetmap.org/copyright' },
  {
    icon: 'layers',
    label: 'Overture attribution',
    url: 'https://docs.overturemaps.org/attribution/',
  },
];

/** The licences of the bundled data require this wording. */
const ATTRIBUTIONS = [
  'Station data: TrainLCD StationAPI, © 2019 TinyKitten, MIT License; based on 駅データ.jp.',
  'Place data: © OpenStreetMap contributors, Open Database License 1.0 (https://www.openstreetmap.org/copyright).',
  'Includes data from the Overture Maps Foundation (https://docs.overturemaps.org/attribution/): Meta, Microsoft and other providers under CDLA Permissive 2.0; Foursquare, Copyright 2024 Foursquare Labs, Inc., all rights reserved, under Apache 2.0; AllThePlaces under CC0 1.0.',
  'Area selection based on 国土数値情報（行政区域データ）, Ministry of Land, Infrastructure, Transport and Tourism, CC BY 4.0, processed by Kyodo News.',
];

export function AboutScreen(): ReactNode {
  const openUrl = useOpenUrl();
  const { data: config } = useGetConfigQuery();

  function renderLink({ url, ...rowProps }: Link): ReactNode {
    return <Row key={url} {...rowProps} trailingIcon="open-outline" onPress={() => openUrl(url)} />;
  }

  return (
    <ScrollScreen header={<DetailHeader title="About" />}>
      <Brand caption="一服: a bowl of tea, and the break you take for it." />
      <Text variant="small" color="textSecondary" align="center">
        Version {Constants.expoConfig?.version}
        {config && ` · ${config.operatorName}`}
      </Text>
      <RowGroup title="Help and legal">
        <SupportRow />
        {LEGAL_LINKS.map(renderLink)}
      </RowGroup>
      <RowGroup title="Stations and places">{DATA_LINKS.map(renderLink)}</RowGroup>
      <Card style={styles.attributions}>
        {ATTRIBUTIONS.map((text) => (
          <Text key={text} variant="small" color="textSecondary">
            {text}
          </Text>
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ attributions: { gap: SPACING.sm } });
