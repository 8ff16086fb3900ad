import { fireEvent, screen } from '@testing-library/react-native';

type PickerItem = { label: string; value: string | number };

// The native Jest preset renders the iOS picker, whose host view receives its options as the `items` prop.
const getPickerItems = (pickerLabel: string): PickerItem[] => screen.getByLabelText(pickerLabel).props.items;

export const listPickerOptions = (pickerLabel: string) => getPickerItems(pickerLabel).map((item) => item.label);

export const selectPickerOption = (pickerLabel: string, optionLabel: string) => {
  const newIndex = listPickerOptions(pickerLabel).indexOf(optionLabel);
  const item = getPickerItems(pickerLabel)[newIndex];
  if (!item) throw new Error(`Picker "${pickerLabel}" has no option "${optionLabel}".`);

  fireEvent(screen.getByLabelText(pickerLabel), 'change', { nativeEvent: { newValue: item.value, newIndex } });
};
