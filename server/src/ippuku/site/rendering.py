from ippuku.web.rendering import PageRenderer

renderer = PageRenderer("ippuku.site")
