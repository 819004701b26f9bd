export const SAVE_ERROR_MESSAGE = 'That couldn’t be saved. Free up some space and try again.';
export const DELETE_ERROR_MESSAGE = 'That couldn’t be deleted. Please try again.';
