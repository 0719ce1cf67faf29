import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {OpenInvite} from '@rallykin/core';

export type SignUpPath = 'therapist' | 'invite';

export type StackRoutes = {
  Welcome: undefined;
  SignUp: {path: SignUpPath};
  ResetPassword: {email: string};

  AcknowledgeAdvice: undefined;
  NewPhone: undefined;
  TherapistRegistration: undefined;
  EnterCode: undefined;

  Home: undefined;
  SwitchTeam: undefined;
  Profile: undefined;
  EditName: undefined;
  Advice: undefined;

  AddPatient: undefined;
  PatientDetail: {teamId: string};
  InviteTherapist: {teamId: string};
  InviteCode: {invite: OpenInvite; patientName: string};
  Member: {teamId: string; userId: string};
  Conversation: {teamId: string; conversationId: string};

  Call: undefined;
  CameraTest: undefined;
};

export type TabRoutes = {
  Patients: undefined;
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
