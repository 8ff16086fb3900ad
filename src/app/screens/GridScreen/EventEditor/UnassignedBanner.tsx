import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { radii } from '../../../styles/theme';

export const UnassignedBanner = (): ReactElement => (
  <Banner icon="warning" tone="danger" text="Unassigned period. The event keeps its last times" style={styles.banner} />
);

const styles = StyleSheet.create({
  banner: { borderRadius: radii.field },
});
