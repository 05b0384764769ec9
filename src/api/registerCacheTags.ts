// Each file declares which tags the endpoints of one area provide and invalidate.
import './cacheTags/achievements';
import './cacheTags/billing';
import './cacheTags/community';
import './cacheTags/discover';
import './cacheTags/map';
import './cacheTags/members';
import './cacheTags/notifications';
import './cacheTags/places';
import './cacheTags/review';
import './cacheTags/submissions';
import './cacheTags/tours';
