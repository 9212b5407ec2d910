import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LONGEST_NAME, nameProblem, tidyName } from '@/lib/names';

import { AlertText } from './alert-text';
import { BottomSheet, type SheetProps } from './bottom-sheet';
import { ButtonRow } from './button-row';
import { Chip } from './chip';
import { TextField } from './text-field';

type NameSheetProps = SheetProps & {
  title: string;
  name: string;
  mayBeEmpty?: boolean;
  /** Called after `onClose`, with the tidied name. */
  onSubmit: (name: string) => void;
};

export function NameSheet(props: NameSheetProps): ReactNode {
  return (
    <BottomSheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <NameForm {...props} />
    </BottomSheet>
  );
}

function NameForm({ name, mayBeEmpty, onSubmit, onClose }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(name);
  const problem = mayBeEmpty && tidyName(text) === '' ? null : nameProblem(text);

  function submit(): void {
    if (problem) return;
    onClose();
    onSubmit(tidyName(text));
  }

  return (
    <>
      <TextField
        label={t('common.name')}
        value={text}
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {problem && (
        <AlertText size="small" tone="don">
          {t(`common.${problem}`, { limit: LONGEST_NAME })}
        </AlertText>
      )}
      <ButtonRow>
        <Chip label={t('common.cancel')} onPress={onClose} grows />
        <Chip
          label={t('common.save')}
          disabled={problem !== null}
          onPress={submit}
          isTinted
          grows
        />
      </ButtonRow>
    </>
  );
}
