// Each file declares which tags the endpoints of one area provide and invalidate.
import './cacheTags/map';
import './cacheTags/places';
import './cacheTags/submissions';
