import {Button} from '../Button';
import {Problem} from '../Callout';

/** A form's main action, with its failure right above it. */
export const SaveButton = ({
  form,
}: {
  form: {busy: boolean; problem: string | null; submit(): void};
}) => (
  <>
    <Problem text={form.problem} />
    <Button label="Save" icon="checkmark" shape="tall" busy={form.busy} onPress={form.submit} />
  </>
);
