import ActionButton from '../common/ActionButton';
import NoticeBanner from '../common/NoticeBanner';

/** The footer of a form: the error and the button of `submission`, a result of `useFormSubmit`. */
export default function SubmitButton({ submission, ...buttonProps }) {
  return (
    <>
      {submission.errorText && <NoticeBanner tone="error" text={submission.errorText} />}
      <ActionButton isBusy={submission.isSubmitting} onPress={submission.submitForm} {...buttonProps} />
    </>
  );
}
