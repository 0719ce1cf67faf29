import './options';

export {createAccount, publishKey, registerTherapist} from './accounts/accounts';
export {clearDeletedAccount} from './accounts/deletion';
export {copyNameToTeams, copyRegistrationToTeams} from './accounts/memberCopies';
export {getIceSettings} from './calls/iceSettings';
export {clearEndedCall, leaveCall, startCall} from './calls/sessions';
export {openDirectConversation} from './conversations/direct';
export {noteNewMessage} from './conversations/newMessage';
export {findUnusedFiles} from './files/unusedFiles';
export {followItem} from './program/notices';
export {followEntry, followLog} from './program/summaries';
export {createInvite, listInvites, revokeInvite} from './teams/invites';
export {addPatient, correctPatient} from './teams/patients';
export {previewInvite, redeemInvite} from './teams/redeem';
export {removeMember} from './teams/removeMember';
