export type AccountRoutes = {
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  ResetPassword: { token: string };
};
