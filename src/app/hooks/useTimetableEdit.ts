import type { Timetable } from '../../entities/timetable';
import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';

/** Returns whether the edit was accepted. `confirmation` is shown with an Undo action. */
type ApplyEdit = (label: string, edit: (timetable: Timetable) => Timetable, confirmation?: string) => boolean;

/** Applies edits to a timetable, each as one undo step, and shows a refusal in the snackbar. */
export const useTimetableEdit = (timetableId: string): ApplyEdit => {
  const { editService } = useServices();
  const { showSnackbar, hideSnackbar } = useSnackbar();

  return (label, edit, confirmation) => {
    const result = editService.applyRevertibleEdit(timetableId, label, edit);
    if (!result.ok) {
      showSnackbar({ text: result.message });
      return false;
    }

    const undoEdit = () => {
      const undoResult = result.value.undoChange();
      if (!undoResult.ok) showSnackbar({ text: undoResult.message });
    };
    if (confirmation) showSnackbar({ text: confirmation, action: { label: 'Undo', onPress: undoEdit } });
    else hideSnackbar();
    return true;
  };
};
