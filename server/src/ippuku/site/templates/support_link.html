<a href="mailto:{{ settings.support_email }}">{{ settings.support_email }}</a>
