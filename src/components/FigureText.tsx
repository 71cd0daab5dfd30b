import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FONT_FAMILIES } from '../constants/typography';
import { INFINITY } from '../utils/format';
import { AppText } from './AppText';

type Props = Omit<ComponentProps<typeof AppText>, 'style'>;

/** For a figure that may be infinite. Poppins' bold ∞ is so small that it reads as the unknown dash. */
export function FigureText(props: Props): ReactNode {
  return <AppText {...props} style={props.children === INFINITY && styles.infinity} />;
}

const styles = StyleSheet.create({
  infinity: { fontFamily: FONT_FAMILIES.medium, transform: [{ scale: 1.7 }], marginHorizontal: 6 },
});
