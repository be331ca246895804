import { catalog } from '../data/catalog';
import { createDefaultElement } from '../domain/catalog/codes';
import type { ElementCode } from '../domain/catalog/types';
import { appendElements } from '../domain/elements/appendElements';
import { getEntryMembers } from '../domain/elements/entryMembers';
import { addGroupMember } from '../domain/elements/groupEdits';
import { moveEntry } from '../domain/elements/moveEntry';
import { parseElements } from '../domain/notation/parseElements';
import type { ProgramElement, ScoringRules } from '../domain/program/types';
import { selectElements, selectPartnerView, selectProgram } from './editorSelectors';
import { editProgram } from './editorThunks';
import { setSelectedElementId } from './slices/editorSlice';
import { updateSettings } from './slices/settingsSlice';
import type { AppThunk } from './store';

/** Appends `elements` as one edit and selects the last, which scrolls the list to it. */
function addElements(elements: ProgramElement[]): AppThunk {
  return (dispatch, getState) => {
    const partnerView = selectPartnerView(getState());
    dispatch(editProgram((program) => appendElements(catalog, program, elements, partnerView)));
    dispatch(setSelectedElementId(elements[elements.length - 1].id));
  };
}

export function addTypedCodes(text: string): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(addElements(parseElements(catalog, text, selectProgram(getState()).discipline, services.createId)));
  };
}

export function addPickedCode(code: ElementCode): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(addElements([createDefaultElement(code, services.createId())]));
  };
}

/** Adds an element of `code` to the entry that contains the element, and selects the new member. */
export function addCodeToGroup(elementId: string, code: ElementCode): AppThunk {
  return (dispatch, getState) => {
    dispatch(editProgram((program, createId) => addGroupMember(catalog, program, elementId, code, createId)));
    const members = getEntryMembers(selectElements(getState()), elementId);
    dispatch(setSelectedElementId(members[members.length - 1].id));
  };
}

/** Moves the entry to `targetIndex` among the visible entries and selects it. */
export function moveVisibleEntry(entryId: string, targetIndex: number): AppThunk {
  return (dispatch, getState) => {
    const partnerView = selectPartnerView(getState());
    dispatch(editProgram((program) => moveEntry(program, entryId, targetIndex, partnerView)));
    dispatch(setSelectedElementId(entryId));
  };
}

/** Switches the open program's rule set and makes it the default for new programs. */
export function setScoringRules(scoringRules: ScoringRules): AppThunk {
  return (dispatch) => {
    dispatch(editProgram((program) => ({ ...program, scoringRules })));
    dispatch(updateSettings({ lastScoringRules: scoringRules }));
  };
}
