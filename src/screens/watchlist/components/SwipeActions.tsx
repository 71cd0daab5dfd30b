import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Control } from '../../../components/Control';
import { Icon } from '../../../components/Icon';
import { usePalette } from '../../../context/PaletteContext';
import { styles } from '../watchlistStyles';

const ACTIONS = [
  { name: 'rename', label: 'Rename', icon: 'pencil', tone: 'brand' },
  { name: 'delete', label: 'Delete', icon: 'trash', tone: 'red' },
] as const;

interface Props {
  isRevealed: boolean;
  onAction: (actionName: string) => void;
}

export function SwipeActions({ isRevealed, onAction }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.swipeActions} aria-hidden={!isRevealed}>
      {ACTIONS.map(({ name, label, icon, tone }) => (
        <Control
          key={name}
          accessibilityLabel={label}
          tabIndex={isRevealed ? 0 : -1}
          onPress={() => onAction(name)}
          style={[styles.swipeAction, { backgroundColor: palette.tones[tone].accent }]}
        >
          <Icon name={icon} color={palette.onAccent} />
          <AppText variant="label" color={palette.onAccent} maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Control>
      ))}
    </View>
  );
}
