import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Team } from '@/domain/models';
import { darkenColor, getTeamBackgroundColor } from '@/lib/team-color';

interface TeamGradientProps extends ViewProps {
  /** Without a team, the gradient is the brand's navy. */
  team?: Pick<Team, 'color'>;
}

/** A view with the team's color as its background, dark enough for white text. */
export function TeamGradient({
  team,
  children,
  style,
  ...viewProps
}: TeamGradientProps): ReactElement {
  const color = getTeamBackgroundColor(team);
  return (
    <View {...viewProps} style={[{ backgroundColor: color }, style]}>
      <LinearGradient
        colors={[color, darkenColor(color, 0.62)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
