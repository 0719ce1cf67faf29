import './options';

export {createAccount, publishKey, registerTherapist} from './accounts/accounts';
export {copyNameToTeams, copyRegistrationToTeams} from './accounts/memberCopies';
export {getIceSettings} from './calls/iceSettings';
export {clearEndedCall, leaveCall, startCall} from './calls/sessions';
export {openDirectConversation} from './conversations/direct';
export {addPatient} from './teams/addPatient';
export {createInvite, listInvites, revokeInvite} from './teams/invites';
export {previewInvite, redeemInvite} from './teams/redeem';
export {removeMember} from './teams/removeMember';
