export interface AuthenticationService {}
