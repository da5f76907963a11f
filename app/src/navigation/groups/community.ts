import type {SceneGroup} from 'navigation/routes';
import {BlockedScene} from 'scenes/blocked';
import {ChangePasswordScene} from 'scenes/changePassword';
import {DeleteAccountScene} from 'scenes/deleteAccount';
import {EditProfileScene} from 'scenes/editProfile';
import {ForgotPasswordScene} from 'scenes/forgotPassword';
import {InviteScene} from 'scenes/invite';
import {MyInviteScene} from 'scenes/myInvite';
import {NewSlotScene} from 'scenes/newSlot';
import {RankingsScene} from 'scenes/rankings';
import {ReportPlayerScene} from 'scenes/reportPlayer';
import {ResetPasswordScene} from 'scenes/resetPassword';
import {SavedSearchesScene} from 'scenes/savedSearches';
import {SettingsScene} from 'scenes/settings';
import {SlotsScene} from 'scenes/slots';

export const communityScenes = {
  Blocked: BlockedScene,
  ChangePassword: ChangePasswordScene,
  DeleteAccount: DeleteAccountScene,
  EditProfile: EditProfileScene,
  ForgotPassword: ForgotPasswordScene,
  Invite: InviteScene,
  MyInvite: MyInviteScene,
  NewSlot: NewSlotScene,
  Rankings: RankingsScene,
  ReportPlayer: ReportPlayerScene,
  ResetPassword: ResetPasswordScene,
  SavedSearches: SavedSearchesScene,
  Settings: SettingsScene,
  Slots: SlotsScene,
} satisfies SceneGroup;
