import { isSameValue, mergeEdits } from '@sagitta/core/api/revisions.ts';
import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { hasErrorCode, isTransientError } from '../../services/api/ApiError.ts';
import type { Detail } from '../DetailList.tsx';
import { ConflictDialog, type FieldConflict } from './ConflictDialog.tsx';
import { useSubmit } from './useSubmit.ts';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard.ts';

interface RecordSubmitOptions<Saved, Input, Output> {
  /** The record that the form's default values came from; undefined for a new one. */
  record: Saved | undefined;
  buildFormValues: (record: Saved) => Input;
  /** The label and the value in words of each editable field, for the conflict dialog. */
  describeValues: (values: Input) => Partial<Record<keyof Input, Detail>>;
  /** Absent in a form that only edits. */
  createRecord?: (values: Output, id: string) => Promise<Saved>;
  /** Sends `base.revision`. */
  updateRecord: (values: Output, base: Saved) => Promise<Saved>;
  /** Reads from the server, not from the cache. */
  fetchRecord: (id: string) => Promise<Saved>;
  onSaved: (record: Saved) => void;
}

export interface RecordSubmit {
  recordId: string;
  hasChanges: boolean;
  submitForm: () => void;
  /** Render it anywhere in the screen. */
  conflictDialog: ReactNode;
}

/**
 * Saves a form that creates or edits a record with a revision, and guards its
 * unsaved changes. After a `revision_conflict` it merges the other person's edit
 * field by field, and asks about each field that both changed.
 */
export function useRecordSubmit<
  Saved extends { id: string; revision: number },
  Input extends FieldValues,
  Output,
>(
  form: UseFormReturn<Input, unknown, Output>,
  options: RecordSubmitOptions<Saved, NoInfer<Input>, NoInfer<Output>>,
): RecordSubmit {
  const { buildFormValues, describeValues } = options;
  const [recordId] = useState(() => options.record?.id ?? randomUUID());
  const [conflictDialog, setConflictDialog] = useState<ReactNode>(null);
  // A refetch must not advance the base: the form doesn't hold the newer values.
  const baseRef = useRef(options.record);
  const unconfirmedCreatesRef = useRef<Input[]>([]);
  // isDirty alone is also true for an untouched field without a default value.
  const { isDirty, dirtyFields } = form.formState;
  const hasChanges = isDirty && Object.keys(dirtyFields).length > 0;
  const releaseGuard = useUnsavedChangesGuard(hasChanges);

  function requestChoices(
    conflicts: FieldConflict[],
  ): Promise<string[] | null> {
    return new Promise<string[] | null>((resolve) =>
      setConflictDialog(
        <ConflictDialog
          conflicts={conflicts}
          onResolve={resolve}
          onDismiss={() => resolve(null)}
        />,
      ),
    ).finally(() => setConflictDialog(null));
  }

  /** Dismissing the dialog saves nothing, and leaves the form and its base unchanged. */
  async function mergeAndSave(latest: Saved, baseValues: Input): Promise<void> {
    const remote = buildFormValues(latest);
    const { merged, conflictingNames } = mergeEdits(
      baseValues,
      form.getValues(),
      remote,
    );
    if (conflictingNames.length > 0) {
      const localDetails = describeValues(merged);
      const remoteDetails = describeValues(remote);
      const remoteNames = await requestChoices(
        conflictingNames.map((name) => ({
          name: String(name),
          label: localDetails[name]?.label ?? '',
          local: localDetails[name]?.value,
          remote: remoteDetails[name]?.value,
        })),
      );
      if (!remoteNames) return;
      for (const name of remoteNames as (keyof Input)[]) {
        merged[name] = remote[name];
      }
    }
    baseRef.current = latest;
    form.setValues(merged, { shouldDirty: true });
    await form.handleSubmit(saveValues)();
  }

  function completeSave(record: Saved): void {
    releaseGuard();
    options.onSaved(record);
  }

  async function createRecord(values: Output): Promise<void> {
    if (!options.createRecord)
      throw new Error(
        'options.createRecord is required without options.record',
      );
    const attempts = unconfirmedCreatesRef.current;
    const input = structuredClone(form.getValues());
    const created = await options
      .createRecord(values, recordId)
      .catch((error: unknown) => {
        if (isTransientError(error)) attempts.push(input);
        throw error;
      });
    // The server ignores a repeated id, so it may hold an earlier attempt's values.
    const earlierInput = attempts.find(
      (attempt) => !isSameValue(attempt, input),
    );
    if (!earlierInput) return completeSave(created);
    if (created.revision > 1) return mergeAndSave(created, earlierInput);
    baseRef.current = created;
    return saveValues(values);
  }

  async function saveValues(values: Output): Promise<void> {
    const base = baseRef.current;
    if (!base) return createRecord(values);
    try {
      completeSave(await options.updateRecord(values, base));
    } catch (error) {
      if (!hasErrorCode(error, 'revision_conflict')) throw error;
      const latest = await options.fetchRecord(base.id);
      if (latest.revision === base.revision) throw error;
      await mergeAndSave(latest, buildFormValues(base));
    }
  }

  return {
    recordId,
    hasChanges,
    submitForm: useSubmit(form, saveValues),
    conflictDialog,
  };
}
