import { RADII, SPACING } from './metrics';

/** Returns the box shared by text inputs and by fields that open a picker. */
export function getInputStyle(palette, hasError) {
  return {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: hasError ? palette.danger : palette.border,
    backgroundColor: palette.card,
  };
}
