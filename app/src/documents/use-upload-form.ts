import { documentRefusals, documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import {
  hasExpiryDate,
  validateExpiryDate,
  type DocumentKind,
} from '@resort-taxi/domain/driver-documents.ts';
import { randomUUID } from 'expo-crypto';
import { useFormik, type FormikErrors } from 'formik';
import type { PickedFile } from '../device/files/files.ts';
import { useSync } from '../sync/context.ts';
import { useUpload } from '../sync/use-file-transfer.ts';
import { useLanguage } from '../text/language.tsx';

interface UploadValues {
  file: PickedFile | null;
  expiresOn: string;
}

interface UploadForm {
  values: UploadValues;
  /** Empty until the first submit. */
  errors: FormikErrors<UploadValues>;
  uploadError: Error | null;
  isUploading: boolean;
  updateValues: (changes: Partial<UploadValues>) => void;
  submitForm: () => void;
}

export function useUploadForm(kind: DocumentKind, onSuccess: () => void): UploadForm {
  const language = useLanguage();
  const { clock } = useSync();
  const upload = useUpload(documentRoutes.upload);
  const form = useFormik<UploadValues>({
    initialValues: { file: null, expiresOn: '' },
    validate({ expiresOn }) {
      const errorCode = hasExpiryDate(kind) && validateExpiryDate(expiresOn, new Date(clock.now()));
      return errorCode ? { expiresOn: documentRefusals[errorCode][language] } : {};
    },
    onSubmit({ file, expiresOn }) {
      const query = { id: randomUUID(), kind, expiresOn: expiresOn || undefined };
      if (file) upload.mutate({ input: { query }, file }, { onSuccess });
    },
  });
  return {
    values: form.values,
    errors: form.submitCount > 0 ? form.errors : {},
    uploadError: upload.error,
    isUploading: upload.isPending,
    updateValues(changes) {
      if (upload.isError) upload.reset();
      void form.setValues((values) => ({ ...values, ...changes }));
    },
    submitForm: () => void form.submitForm(),
  };
}
