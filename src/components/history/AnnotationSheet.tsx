import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  Button,
  ButtonRow,
  Callout,
  Sheet,
  Text,
  TextField,
  useAnnouncement,
  useShowToast,
} from '../../../components';
import {
  countExcessCharacters,
  isValidAnnotation,
  MAX_CHARACTER_COUNTS,
  type Annotation,
} from '../../services/history/annotation';
import { countCharacters } from '../../services/history/countCharacters';

const DISCARD_QUESTION = 'Discard what you typed?';
const FAILURE_MESSAGE = 'Could not save. Your text is still here. Free up storage and try again.';

interface AnnotationSheetProps {
  title: string;
  initialAnnotation: Annotation;
  successMessage: string;
  /** Returns false when the write fails. */
  writeAnnotation: (annotation: Annotation) => boolean;
  onSaved: () => void;
  onClose: () => void;
}

/** The label and note form of Save and Edit. Mount it to open it, so that it starts from `initialAnnotation`. */
export function AnnotationSheet({
  title,
  initialAnnotation,
  successMessage,
  writeAnnotation,
  onSaved,
  onClose,
}: AnnotationSheetProps): ReactElement {
  const showToast = useShowToast();
  const [annotation, setAnnotation] = useState(initialAnnotation);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isSavedRef = useRef(false);

  function saveAnnotation(): void {
    if (isSavedRef.current) return;
    isSavedRef.current = writeAnnotation(annotation);
    if (!isSavedRef.current) {
      showToast({ kind: 'error', message: FAILURE_MESSAGE });
      return;
    }
    showToast({ kind: 'success', message: successMessage });
    onSaved();
  }

  function requestClose(): void {
    Keyboard.dismiss();
    const { label, note } = initialAnnotation;
    if (annotation.label === label && annotation.note === note) onClose();
    else setIsConfirmingDiscard(true);
  }

  function getFieldProps(field: keyof Annotation): Omit<ComponentProps<typeof TextField>, 'label'> {
    const value = annotation[field];
    const maxCount = MAX_CHARACTER_COUNTS[field];
    const isTooLong = countExcessCharacters(field, value) > 0;
    return {
      value,
      counter: `${countCharacters(value)}/${maxCount}`,
      error: isTooLong ? `Shorten the ${field} to ${maxCount} characters to save.` : undefined,
      onChangeText(text) {
        setAnnotation((previous) => ({ ...previous, [field]: text }));
        setIsConfirmingDiscard(false);
      },
    };
  }

  const footer = isConfirmingDiscard ? (
    <DiscardQuestion onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
  ) : (
    <Button label="Save" isDisabled={!isValidAnnotation(annotation)} onPress={saveAnnotation} />
  );
  return (
    <Sheet isOpen title={title} onClose={requestClose} footer={footer}>
      <TextField label="Label" placeholder="Optional, such as Bed 4" {...getFieldProps('label')} />
      <TextField label="Note" placeholder="Optional" isMultiline {...getFieldProps('note')} />
      <Callout
        tone="warning"
        icon={ShieldAlert}
        message="Leave out patient identifiers, such as names, birth dates and record numbers."
      />
    </Sheet>
  );
}

interface DiscardQuestionProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks inside the sheet, so that discarding closes one native modal and not two at once. */
function DiscardQuestion({ onDiscard, onCancel }: DiscardQuestionProps): ReactElement {
  useAnnouncement(DISCARD_QUESTION);
  return (
    <>
      <Text role="alert" variant="headline" paddingHorizontal={4} maxScale={1.3}>
        {DISCARD_QUESTION}
      </Text>
      <ButtonRow>
        <Button label="Keep editing" variant="secondary" isFlexible onPress={onCancel} />
        <Button label="Discard" variant="destructive" isFlexible onPress={onDiscard} />
      </ButtonRow>
    </>
  );
}
