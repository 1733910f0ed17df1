export type AccountRoutes = {
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { token: string };
  EditName: undefined;
  Company: undefined;
  ChangePassword: undefined;
  Passkeys: undefined;
  DeleteAccount: undefined;
};
