import { useStore } from 'zustand';
import { Banner } from '../../design-system';
import type { Releases } from '../../platform/releases/port';

export function UpdateBanner({ releases }: { releases: Releases }) {
  if (!useStore(releases.state).waiting) return null;
  return (
    <Banner
      tone="info"
      icon="arrow-up-circle"
      text="A new version is ready."
      action={{ label: 'Restart', onPress: releases.restart }}
    />
  );
}
