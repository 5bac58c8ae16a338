import { HEIGHT, RADIUS, SPACE, TEXT_STYLES, themedStyles } from '../../themes';

export const useFieldStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHT.control,
    borderRadius: RADIUS.item,
    borderWidth: 1,
    borderColor: palette.input,
    backgroundColor: palette.input,
  },
  padded: { gap: SPACE.medium, paddingHorizontal: SPACE.gutter },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.danger },
  input: {
    ...TEXT_STYLES.row,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.medium,
    color: palette.text,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
}));
