import AboutScreen from '../../screens/Account/AboutScreen';
import AccountDeletionScreen from '../../screens/Account/AccountDeletionScreen';
import AccountDetailsScreen from '../../screens/Account/AccountDetailsScreen';
import FamilyScreen from '../../screens/Account/FamilyScreen';
import FamilyMemberFormScreen from '../../screens/Account/FamilyMemberFormScreen';
import FavouritesScreen from '../../screens/Account/FavouritesScreen';
import MembershipCardScreen from '../../screens/Account/MembershipCardScreen';
import NewslettersScreen from '../../screens/Account/NewslettersScreen';
import PasswordChangeScreen from '../../screens/Account/PasswordChangeScreen';
import PasswordResetScreen from '../../screens/Account/PasswordResetScreen';
import ProductsScreen from '../../screens/Account/ProductsScreen';
import ProfileFormScreen from '../../screens/Account/ProfileFormScreen';
import SettingsScreen from '../../screens/Account/SettingsScreen';
import SignInScreen from '../../screens/Account/SignInScreen';
import SignUpScreen from '../../screens/Account/SignUpScreen';
import VehicleFormScreen from '../../screens/Account/VehicleFormScreen';
import VehiclesScreen from '../../screens/Account/VehiclesScreen';

export const ACCOUNT_SCREENS = [
  { name: 'About', getComponent: () => AboutScreen, path: 'about' },
  { name: 'AccountDeletion', getComponent: () => AccountDeletionScreen },
  { name: 'AccountDetails', getComponent: () => AccountDetailsScreen, path: 'account' },
  { name: 'Family', getComponent: () => FamilyScreen, path: 'family' },
  { name: 'FamilyMemberForm', getComponent: () => FamilyMemberFormScreen },
  { name: 'Favourites', getComponent: () => FavouritesScreen, path: 'favourites' },
  { name: 'MembershipCard', getComponent: () => MembershipCardScreen, path: 'card' },
  { name: 'Newsletters', getComponent: () => NewslettersScreen, path: 'newsletters' },
  { name: 'PasswordChange', getComponent: () => PasswordChangeScreen },
  { name: 'PasswordReset', getComponent: () => PasswordResetScreen },
  { name: 'Products', getComponent: () => ProductsScreen, path: 'products' },
  { name: 'ProfileForm', getComponent: () => ProfileFormScreen },
  { name: 'Settings', getComponent: () => SettingsScreen, path: 'settings' },
  { name: 'SignIn', getComponent: () => SignInScreen, path: 'sign-in' },
  { name: 'SignUp', getComponent: () => SignUpScreen, path: 'sign-up' },
  { name: 'VehicleForm', getComponent: () => VehicleFormScreen },
  { name: 'Vehicles', getComponent: () => VehiclesScreen, path: 'vehicles' },
];
