import { NavigationBar } from '../navigation/NavigationBar';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { SaveErrorText } from './ErrorText';
import { ModalScreen } from './ModalScreen';
import { ScreenBody, ScreenFooter } from './Screen';
import { StyledText } from './StyledText';

/** Lays out a form created by useForm: scrolling fields above a fixed Save button. */
export function FormScreen({ title, form, onSave, children }) {
  const { error, exitGuard, isSubmitting, isSaveDisabled } = form;
  return (
    <ModalScreen>
      <NavigationBar title={title} isModal />
      <ScreenBody gap="xl">{children}</ScreenBody>
      <ScreenFooter hasDivider>
        {error?.fieldErrors && (
          <StyledText variant="caption" color="danger">
            Not saved yet. {Object.values(error.fieldErrors)[0]}
          </StyledText>
        )}
        {error && !error.fieldErrors && <SaveErrorText />}
        <Button
          label="Save"
          isDisabled={isSaveDisabled}
          aria-busy={isSubmitting}
          onPress={onSave}
        />
      </ScreenFooter>
      {exitGuard.isExitBlocked && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={exitGuard.confirmExit}
          onCancel={exitGuard.cancelExit}
        />
      )}
    </ModalScreen>
  );
}
