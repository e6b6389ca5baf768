import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { caseApi } from '../services/caseApi';
import { replySubmitted, selectUnsentMessages } from '../store/slices/abroadSlice';

/** The user's unconfirmed messages in a case. One that is not `isSending` has failed, and only `sendMessage` repeats it. */
export default function useAbroadReplies(caseId) {
  const dispatch = useDispatch();
  const storedMessages = useSelector(selectUnsentMessages);
  const [postMessage] = caseApi.useSendAbroadMessageMutation();
  const [sendingKeys, setSendingKeys] = useState([]);

  async function sendMessage({ idempotencyKey, text }) {
    setSendingKeys(keys => [...keys, idempotencyKey]);
    await postMessage({ caseId, idempotencyKey, text });
    setSendingKeys(keys => keys.filter(key => key !== idempotencyKey));
  }

  function submitReply(text) {
    const message = { caseId, idempotencyKey: nanoid(), text };
    dispatch(replySubmitted(message));
    return sendMessage(message);
  }

  const unsentMessages = storedMessages
    .filter(message => message.caseId === caseId)
    .map(message => ({ ...message, isSending: sendingKeys.includes(message.idempotencyKey) }));
  return { unsentMessages, sendMessage, submitReply };
}
