export function getShapePressProps(onPress: () => void): object {
  return { onPress };
}
