import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Text, View } from 'react-native';

import type { Team } from '@/domain/models';
import { getTeamBackgroundColor } from '@/lib/team-color';
import { fixedColors } from '@/lib/theme';

interface TeamLogoProps {
  team: Pick<Team, 'abbreviation' | 'color' | 'logoUrl'> | undefined;
  /** Supplies the initials for a team outside the catalog. */
  fallbackName?: string;
  size?: number;
  /** Draws the abbreviation on white, for use on the team's own color. */
  isInverted?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const letters = words.length > 1 ? words.map((word) => Array.from(word)[0]) : Array.from(name);
  return letters.slice(0, 3).join('').toUpperCase();
}

/** The logo on a white circle. Until it loads, or if it fails, the abbreviation on the team color. */
export function TeamLogo({
  team,
  fallbackName = '',
  size = 44,
  isInverted = false,
}: TeamLogoProps): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const logoUrl = team?.logoUrl;
  const isLogoLoaded = Boolean(logoUrl) && loadedUrl === logoUrl;
  const teamColor = getTeamBackgroundColor(team);
  const abbreviation = team?.abbreviation ?? getInitials(fallbackName);

  return (
    <View
      aria-hidden
      // The border separates a black circle from a dark background.
      className="items-center justify-center overflow-hidden rounded-full border border-white/15"
      style={{
        width: size,
        height: size,
        backgroundColor: isLogoLoaded || isInverted ? fixedColors.white : teamColor,
      }}
    >
      {!isLogoLoaded && (
        <Text
          allowFontScaling={false}
          className="font-strong"
          style={{
            color: isInverted ? teamColor : fixedColors.white,
            fontSize: size * Math.min(0.32, 1.05 / abbreviation.length),
          }}
        >
          {abbreviation}
        </Text>
      )}
      {logoUrl ? (
        <Image
          source={logoUrl}
          alt=""
          contentFit="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={{
            position: 'absolute',
            width: size * 0.74,
            height: size * 0.74,
            opacity: isLogoLoaded ? 1 : 0,
          }}
        />
      ) : null}
    </View>
  );
}
