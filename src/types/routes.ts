import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Exercise, OpenInvite, Team, TherapistProfile} from '@rallykin/core';

export type SignUpPath = 'therapist' | 'invite';

export type StackRoutes = {
  Welcome: undefined;
  SignUp: {path: SignUpPath};
  ResetPassword: {email: string};

  AcknowledgeAdvice: undefined;
  NewPhone: undefined;
  Recover: undefined;
  TherapistRegistration: {profile: TherapistProfile} | undefined;
  EnterCode: undefined;

  Home: undefined;
  SwitchTeam: undefined;
  Profile: undefined;
  EditName: undefined;
  RecoveryCode: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Advice: undefined;

  AddPatient: undefined;
  CorrectPatient: {teamId: string; team: Team};
  PatientDetail: {teamId: string};
  InviteTherapist: {teamId: string};
  InviteCode: {invite: OpenInvite; patientName: string};
  Member: {teamId: string; userId: string};
  Conversation: {teamId: string; conversationId: string};

  ExerciseEditor: {exercise?: Exercise};
  ChooseExercise: {teamId: string};
  Prescribe: {teamId: string; exerciseId: string};
  Item: {teamId: string; itemId: string; day?: string};
  ChangeItem: {teamId: string; itemId: string};
  LogExercise: {teamId: string; itemId: string; day: string};
  Week: {teamId: string};
  Notices: {teamId: string};
  WriteEntry: {teamId: string; entryId?: string};
  Photo: {uri: string};

  Call: undefined;
  CameraTest: undefined;
};

export type TabRoutes = {
  Patients: undefined;
  Library: undefined;
  Today: undefined;
  Journal: undefined;
  Team: undefined;
  Messages: undefined;
  ProfileTab: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
