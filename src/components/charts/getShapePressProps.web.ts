/** With `onPress`, react-native-svg passes responder props to the DOM, which logs errors. */
export function getShapePressProps(onPress: () => void): object {
  return { onPress: null, onClick: onPress };
}
