import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { useServices } from '../../core';
import { SIZE } from '../theme/theme';
import { useTheme } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { Column } from './stack.component';

interface AvatarProps {
  user: { name: string; photoUrl?: string | null };
  size?: number;
  variant?: 'tinted' | 'navy';
}

function getInitials(name: string): string {
  const letters = name.split(/\s+/).map(word => [...word][0] ?? '');
  // The zero-width non-joiner keeps two Arabic initials from forming a word.
  return letters.slice(0, 2).join('\u200C').toUpperCase();
}

export function Avatar({
  user: { name, photoUrl },
  size = SIZE.iconCircle,
  variant = 'tinted',
}: AvatarProps): ReactElement {
  const { api } = useServices();
  const { colors } = useTheme();
  // Photos need the access token. A new photo has a new URL, so one fetch is enough.
  const { data: uri } = useQuery({
    queryKey: ['photo', photoUrl],
    queryFn: photoUrl ? () => api.getDataUri(photoUrl) : skipToken,
    staleTime: query => (query.state.data ? 'static' : 0),
    refetchInterval: false,
  });
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (uri) {
    return <Image aria-hidden source={{ uri }} style={circle} />;
  }
  const isNavy = variant === 'navy';
  const backgroundColor = isNavy ? colors.navy : colors.primaryTint;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[circle, { backgroundColor }]}
    >
      <AppText
        variant={size > SIZE.touch ? 'statistic' : 'title'}
        color={isNavy ? 'accent' : 'primaryText'}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </AppText>
    </Column>
  );
}
