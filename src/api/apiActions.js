import {createAction} from '@reduxjs/toolkit';

export const responseReceived = createAction('api/responseReceived');
export const requestUnanswered = createAction('api/requestUnanswered');
export const certificateRejected = createAction('api/certificateRejected');
export const sessionRejected = createAction('api/sessionRejected');
/** The payload is `{member, links}`, never a token. */
export const sessionRefreshed = createAction('api/sessionRefreshed');
/** The payload is the id of a document that this device changed. */
export const ownChangeConfirmed = createAction('api/ownChangeConfirmed');
