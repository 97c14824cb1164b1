import { useEffect, useState } from 'react';
import { restoreBackup } from '../actions/backup';
import { useDependencies } from '../context/DependenciesContext';
import { readBackup } from '../storage/backup/readBackup';
import { useAsyncTask } from './useAsyncTask';

/**
 * `step` runs through "idle", "validating", "confirming", "restoring" and "complete", or is
 * "failed".
 */
export function useBackupRestore() {
  const dependencies = useDependencies();
  const { runTask, error, clearError } = useAsyncTask();
  const [step, setStep] = useState('idle');
  const [progress, setProgress] = useState(0);
  const [file, setFile] = useState(null);
  const [backup, setBackup] = useState(null);

  useEffect(() => () => file?.release(), [file]);

  function startStep(nextStep) {
    setStep(nextStep);
    setProgress(0);
  }

  async function pickAndValidateFile() {
    const pickedFile = await dependencies.services.pickFile();
    if (pickedFile) {
      setFile(pickedFile);
      startStep('validating');
      setBackup(await readBackup(pickedFile, { onProgress: setProgress }));
      startStep('confirming');
    }
  }

  async function restoreFile() {
    startStep('restoring');
    await restoreBackup(dependencies, file, setProgress);
    startStep('complete');
  }

  function closeRestore() {
    clearError();
    setFile(null);
    setBackup(null);
    startStep('idle');
  }

  return {
    step: error ? 'failed' : step,
    progress,
    backup,
    error,
    startRestore: () => runTask(pickAndValidateFile),
    confirmRestore: () => runTask(restoreFile),
    closeRestore,
  };
}
