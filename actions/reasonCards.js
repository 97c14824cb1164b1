import { MAX_REASON_CARD_COUNT } from '../constants/limits';
import { reasonCardInputSchema } from '../domain/inputSchemas';
import { renumberReasonCards, sortReasonCards } from '../domain/photos';
import { removeById, requireById, updateById } from '../domain/records';
import { InputError, parseInput } from '../domain/validation';
import { commitPhotoForm } from './photoFiles';

export async function addReasonCard(dependencies, input) {
  const fields = parseInput(reasonCardInputSchema, input);
  await commitPhotoForm(dependencies, ({ reasonCards }) => {
    if (reasonCards.length >= MAX_REASON_CARD_COUNT) {
      throw new InputError({
        photoPath: `You have ${MAX_REASON_CARD_COUNT} cards already. Delete one to make room.`,
      });
    }
    const card = { id: dependencies.services.createId(), ...fields, order: reasonCards.length };
    return { reasonCards: [...reasonCards, card] };
  });
}

export async function editReasonCard(dependencies, cardId, input) {
  const fields = parseInput(reasonCardInputSchema, input);
  await commitPhotoForm(dependencies, ({ reasonCards }) => ({
    reasonCards: updateById(reasonCards, cardId, fields),
  }));
}

export function moveReasonCard({ store }, cardId, destinationIndex) {
  return store.commitChanges(({ reasonCards }) => {
    const sortedCards = sortReasonCards(removeById(reasonCards, cardId));
    sortedCards.splice(destinationIndex, 0, requireById(reasonCards, cardId));
    return { reasonCards: renumberReasonCards(sortedCards) };
  });
}

export function deleteReasonCard(dependencies, cardId) {
  return commitPhotoForm(dependencies, ({ reasonCards }) => ({
    reasonCards: renumberReasonCards(sortReasonCards(removeById(reasonCards, cardId))),
  }));
}
