import { useForm } from 'react-hook-form';
import FormDialog from './FormDialog';

/** A FormDialog without fields. */
export default function ConfirmationDialog(props) {
  return <FormDialog form={useForm()} {...props} />;
}
