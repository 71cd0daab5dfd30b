import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Control } from '../../../components/Control';
import { Icon, IconChip, type IconName } from '../../../components/Icon';
import { usePalette } from '../../../context/PaletteContext';
import { ITEM_ICON_SIZE, styles } from '../settingsStyles';

interface ItemProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
}

export function ItemGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.group}>
      <AppText variant="section" role="heading" isSecondary style={styles.groupTitle}>
        {title}
      </AppText>
      <Card style={styles.groupCard}>{children}</Card>
    </View>
  );
}

function ItemLabel({ icon, label, isDestructive }: ItemProps): ReactNode {
  const palette = usePalette();
  const color = isDestructive ? palette.tones.red.accent : palette.text;
  return (
    <>
      <IconChip name={icon} size={ITEM_ICON_SIZE} tone={isDestructive ? 'red' : 'brand'} />
      <AppText variant="bodyStrong" color={color} style={styles.itemLabel}>
        {label}
      </AppText>
    </>
  );
}

export function ValueItem({ value, ...item }: ItemProps & { value?: string }): ReactNode {
  return (
    <View style={styles.item} accessible>
      <ItemLabel {...item} />
      <AppText isSecondary>{value}</AppText>
    </View>
  );
}

export function ActionItem({ onPress, ...item }: ItemProps & { onPress: () => void }): ReactNode {
  const chevronColor = usePalette().strongOutline;
  return (
    <Control accessibilityLabel={item.label} onPress={onPress} style={styles.item}>
      <ItemLabel {...item} />
      {!item.isDestructive && <Icon name="chevron-forward" size={18} color={chevronColor} />}
    </Control>
  );
}
