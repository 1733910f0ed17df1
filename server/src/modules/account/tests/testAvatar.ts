import sharp from 'sharp';
import { getUser } from '../../auth/users.js';

export function createPhotoBytes() {
  const create = { width: 800, height: 600, channels: 3, background: 'teal' };
  return sharp({ create }).jpeg().toBuffer();
}

export function uploadAvatar(user, bytes) {
  return user.request('post', '/me/avatar').attach('file', bytes, 'avatar.jpg');
}

export function getAvatarPath({ id, server: { context } }) {
  return context.blobStore.getPath(getUser(context, id).avatarKey);
}
