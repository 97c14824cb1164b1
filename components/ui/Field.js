import { ErrorText } from './ErrorText';
import { Column } from './Layout';
import { StyledText } from './StyledText';

/** Lays out a form control with its label above and its error or hint below. */
export function Field({ label, hint, error, children }) {
  return (
    <Column gap="sm">
      <StyledText variant="captionStrong" color="secondary">
        {label}
      </StyledText>
      {children}
      {error && <ErrorText message={error} />}
      {!error && hint && (
        <StyledText variant="caption" color="muted">
          {hint}
        </StyledText>
      )}
    </Column>
  );
}
